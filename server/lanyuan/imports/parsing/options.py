"""Parsers for cells that hold one of a few options, in English or Chinese."""

import re
import unicodedata

from lanyuan.catalogue.models import Size, Stage
from lanyuan.users.models import Permission

BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "1", "是", "有", "√", "✓"), True),
    **dict.fromkeys(("no", "n", "false", "0", "否", "无", "×"), False),
}
STAGES = {
    **{stage.value: stage for stage in Stage},
    "瓶苗": Stage.FLASK,
    "中苗": Stage.SEEDLING,
    "种苗": Stage.SEEDLING,
    "成苗": Stage.MATURE,
    "成熟苗": Stage.MATURE,
}
PERMISSIONS: dict[str, tuple[Permission, ...]] = {
    **{permission.value: (permission,) for permission in Permission},
    "订货": (Permission.SHOP,),
    "订单": (Permission.ORDERS,),
    "生产": (Permission.PRODUCTION,),
    "账户": (Permission.ACCOUNT,),
    "流水": (Permission.LEDGER,),
    "标签": (Permission.LABELS,),
    "all": tuple(Permission),
    "全部": tuple(Permission),
    "none": (),
    "无": (),
}
SIZE = re.compile(r"""(\d)[.,](\d)0* ?(?:"|”|“|''|′′|英?寸杯?|in|inch|inches)?""")
LIST_SEPARATOR = re.compile(r"[\s,;、|/]+")


def parse_boolean(text: str) -> bool:
    value = BOOLEANS.get(_fold_text(text))
    if value is None:
        raise ValueError("expected yes (是) or no (否)")
    return value


def parse_size(text: str) -> Size:
    match = SIZE.fullmatch(_fold_text(text))
    if match is None or f"{match[1]}.{match[2]}" not in list(Size):
        raise ValueError(f"expected one of {', '.join(Size)}")
    return Size(f"{match[1]}.{match[2]}")


def parse_stage(text: str) -> Stage:
    stage = STAGES.get(_fold_text(text))
    if stage is None:
        raise ValueError(f"expected one of {', '.join(STAGES)}")
    return stage


def parse_permissions(text: str) -> list[Permission]:
    names = [name for name in LIST_SEPARATOR.split(_fold_text(text)) if name]
    if not set(names) <= PERMISSIONS.keys():
        raise ValueError(f"expected a list of {', '.join(PERMISSIONS)}")
    return [permission for name in names for permission in PERMISSIONS[name]]


def format_boolean(value: bool) -> str:
    return "yes" if value else "no"


def _fold_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()
