import json
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import SERVER_DIRECTORY
from lanyuan.addresses.schemas import AddressWrite
from lanyuan.addresses.service import create_address
from lanyuan.catalogue.models import Size, Spec, Variety
from lanyuan.core.audit import OPERATOR
from lanyuan.core.clock import add_months, get_month
from lanyuan.core.context import AppContext
from lanyuan.shop.models import Binding
from lanyuan.users.models import Permission, User
from lanyuan.users.schemas import StaffCreate
from lanyuan.users.service import create_staff_account

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"


class Offer(NamedTuple):
    variety_name: str
    size: Size
    price_fen: int | None
    # Counted from the current month.
    month_offsets: Sequence[int] = (2, 3, 4)
    min_qty: int = 1
    qty_multiple: int = 1


class DemoGrower(NamedTuple):
    account: str
    display_name: str
    phone: str
    permissions: Sequence[Permission]
    offers: Sequence[Offer] = ()
    addresses: Sequence[tuple[str, str, str]] = ()


OFFERS = (
    Offer("Crimson Festival 红韵", Size.MEDIUM, 1250),
    Offer("Velvet Night 墨绒", Size.MEDIUM, 1480),
    Offer("Spring Blush 春晓", Size.MEDIUM, 960, (1, 2, 3), min_qty=200, qty_multiple=50),
    Offer("Snow Ruby 雪中红", Size.MEDIUM, 800, (2, 3)),
    Offer("Moon Gate 月门", Size.SMALL, 4200, (3, 4, 5), min_qty=20, qty_multiple=10),
    Offer("Moon Gate 月门", Size.MEDIUM, 880),
    Offer("Moon Gate 月门", Size.LARGE, 1720),
    Offer("First Frost 初霜", Size.MEDIUM, 920, ()),
    Offer("Ink Drop 墨点", Size.MEDIUM, None),
    Offer("Leopard Gold 金豹", Size.MEDIUM, 1360, (2, 4, 6)),
    Offer("Leopard Gold 金豹", Size.LARGE, 2400, (2, 3), min_qty=100, qty_multiple=20),
    Offer("Lilac Mist 紫烟", Size.MEDIUM, 1050),
    Offer("Jade Dew 翠露", Size.SMALL, 5800, (4, 5, 6), min_qty=20, qty_multiple=10),
    Offer("Jade Dew 翠露", Size.MEDIUM, 1420),
    Offer("Golden Harvest 金穗", Size.SMALL, 4500, (3, 4, 5), min_qty=20, qty_multiple=10),
    Offer("Golden Harvest 金穗", Size.MEDIUM, 990, (1, 2, 3, 4)),
    Offer("Golden Harvest 金穗", Size.LARGE, 1980),
    Offer("Sunset Silk 霞锦", Size.MEDIUM, 1120),
    Offer("Sunset Silk 霞锦", Size.LARGE, 1850, (2, 3), min_qty=100, qty_multiple=20),
    Offer("Coral Bay 珊瑚湾", Size.MEDIUM, 760, (1, 2, 3), min_qty=200, qty_multiple=50),
    Offer("Candy Stripe 彩丝", Size.MEDIUM, 1180),
    Offer("Candy Stripe 彩丝", Size.LARGE, 2150),
    Offer("Morning Rouge 胭脂", Size.MEDIUM, 940),
    Offer("Ivory Pearl 象牙珠", Size.MEDIUM, 1020, (7, 8)),
)
GROWERS = (
    DemoGrower(
        "qingzhou",
        "Qingzhou Orchids 青州兰苑",
        "13800000001",
        list(Permission),
        OFFERS,
        [
            ("East greenhouse 东棚", "山东省 潍坊市 青州市", "黄楼街道花卉大道 18 号 3 号门"),
            ("West greenhouse 西棚", "山东省 潍坊市 寿光市", "洛城街道农圣街 66 号"),
        ],
    ),
    DemoGrower("newgrower", "Dounan Flowers 斗南花圃", "13800000002", list(Permission)),
    DemoGrower(
        "partial",
        "Chencun Nursery 陈村兰圃",
        "13800000003",
        [Permission.SHOP, Permission.ORDERS],
        OFFERS[:8],
        [("Main greenhouse 主棚", "广东省 佛山市 顺德区", "陈村镇花卉世界兰花路 9 号")],
    ),
    DemoGrower("labelsonly", "Zhangzhou Lab 漳州组培室", "13800000004", [Permission.LABELS]),
)


async def _bind_offers(
    session: AsyncSession, user_id: int, offers: Iterable[Offer], current_month: str
) -> None:
    rows = await session.execute(select(Variety.name, Spec.size, Spec.id).join_from(Spec, Variety))
    spec_ids = {(name, size): spec_id for name, size, spec_id in rows}
    session.add_all(
        Binding(
            user_id=user_id,
            spec_id=spec_ids[offer.variety_name, offer.size],
            price_fen=offer.price_fen,
            months=[add_months(current_month, offset) for offset in offer.month_offsets],
            min_qty=offer.min_qty,
            qty_multiple=offer.qty_multiple,
        )
        for offer in offers
    )


async def load_accounts(session: AsyncSession, context: AppContext) -> None:
    now = context.clock.now()
    logins = json.loads(ACCOUNTS_PATH.read_bytes())
    passwords = {login["account"]: login["password"] for login in logins}
    staff = StaffCreate(account="staff", password=passwords["staff"], display_name="Back office")
    await create_staff_account(
        session, data=staff, passwords=context.passwords, actor=OPERATOR, now=now
    )
    for grower in GROWERS:
        user = User(
            account=grower.account,
            password_hash=await context.passwords.hash_password(passwords[grower.account]),
            display_name=grower.display_name,
            phone=grower.phone,
            manager_name="Lin Wei 林伟",
            manager_phone="13900000000",
            manager_email="manager@example.com",
            permissions=list(grower.permissions),
            created_at=now,
        )
        session.add(user)
        await session.flush()
        await _bind_offers(session, user.id, grower.offers, get_month(now))
        for contact, region, detail in grower.addresses:
            address = AddressWrite(
                contact=contact, phone=grower.phone, region=region, detail=detail
            )
            await create_address(session, user_id=user.id, data=address)
