"""The wording of SMS and mail. Mail is plain text, and no subject holds text that a user typed."""

from lanyuan.applications.models import FranchiseApplication
from lanyuan.catalogue.models import Stage
from lanyuan.jobs.gateways import Mail, Sms
from lanyuan.purchase_requests.models import PurchaseRequest, StoredLine
from lanyuan.recovery.codes import CODE_LIFETIME
from lanyuan.users.models import User

_STAGE_NAMES = {Stage.FLASK: "瓶苗", Stage.SEEDLING: "中苗", Stage.MATURE: "成苗"}


def _format_money(amount_fen: int) -> str:
    yuan, fen = divmod(amount_fen, 100)
    return f"¥{yuan:,}.{fen:02d}"


def _format_line(line: StoredLine) -> str:
    return (
        f"- {line['variety_name']} {line['size']}寸 {_STAGE_NAMES[Stage(line['stage'])]}："
        f"{line['qty']:,} {line['unit']} × {_format_money(line['price_fen'])}"
    )


def build_code_sms(phone: str, code: str) -> Sms:
    minutes = CODE_LIFETIME.seconds // 60
    text = f"【兰源】您的验证码是 {code}，{minutes} 分钟内有效。请勿告知他人。"
    return Sms(phone=phone, text=text, code=code)


def build_request_mail(
    recipient: str, request: PurchaseRequest, grower: User, *, is_cancellation: bool
) -> Mail:
    subject = (
        f"采购申请 {request.number} 已取消" if is_cancellation else f"新采购申请 {request.number}"
    )
    lines = [
        subject,
        "",
        f"加盟商：{grower.display_name} {grower.phone or ''}",
        f"到货月份：{request.arrival_month}",
        f"收货地址：{request.address['region']} {request.address['detail']}",
        f"收货人：{request.address['contact']} {request.address['phone']}",
        "",
        *map(_format_line, request.lines),
        f"合计：{_format_money(request.total_fen)}",
    ]
    if request.note:
        lines += ["", f"备注：{request.note}"]
    return Mail(recipient=recipient, subject=subject, text="\n".join(lines))


def build_application_mail(recipient: str, application: FranchiseApplication) -> Mail:
    subject = f"新加盟申请 #{application.id}"
    lines = [
        subject,
        "",
        f"姓名：{application.name}",
        f"电话：{application.phone}",
        f"地区：{application.region}",
        f"计划规模：{application.scale}",
        f"留言：{application.message}",
    ]
    return Mail(recipient=recipient, subject=subject, text="\n".join(lines))
