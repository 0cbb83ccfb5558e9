from itertools import count

from lanyuan.addresses.models import Address
from lanyuan.auth.sessions import start_session
from lanyuan.catalogue.models import Series, Size, Spec, Stage, Variety
from lanyuan.purchase_requests.models import PurchaseRequest, RequestStatus
from lanyuan.shop.models import Binding
from lanyuan.users.models import Permission, StaffAccount, User

PASSWORD = "correct horse"


class Factory:
    """Creates committed rows. Keyword arguments override the default of any column."""

    def __init__(self, context):
        self.context = context
        self.serials = count(1)

    async def create(self, model, **columns):
        row = model(**columns)
        async with self.context.database.transaction() as session:
            session.add(row)
        return row

    async def sign_in(self, owner):
        """Return the Authorization header of a new session of a grower or staff account."""
        async with self.context.database.transaction() as session:
            token, _expires_at = start_session(session, context=self.context, owner=owner)
        return {"Authorization": f"Bearer {token}"}

    async def create_grower(self, password=PASSWORD, **columns):
        serial = next(self.serials)
        defaults = {
            "account": f"grower{serial}",
            "password_hash": await self.context.passwords.hash_password(password),
            "display_name": f"Grower {serial}",
            "phone": f"139{serial:08d}",
            "manager_name": "Manager",
            "manager_phone": "13700000000",
            "manager_email": "manager@example.com",
            "permissions": list(Permission),
            "created_at": self.context.clock.now(),
        }
        return await self.create(User, **defaults | columns)

    async def create_staff(self, password=PASSWORD, **columns):
        defaults = {
            "account": f"staff{next(self.serials)}",
            "password_hash": await self.context.passwords.hash_password(password),
            "display_name": "Staff",
            "created_at": self.context.clock.now(),
        }
        return await self.create(StaffAccount, **defaults | columns)

    async def create_series(self, **columns):
        return await self.create(Series, **{"name": f"Series {next(self.serials)}"} | columns)

    async def create_variety(self, series=None, **columns):
        series = series or await self.create_series()
        defaults = {"series_id": series.id, "name": f"Variety {next(self.serials)}"}
        return await self.create(Variety, **defaults | columns)

    async def create_spec(self, variety=None, **columns):
        variety = variety or await self.create_variety()
        defaults = {"size": Size.MEDIUM, "stage": Stage.SEEDLING, "unit": "plant"}
        return await self.create(Spec, variety_id=variety.id, **defaults | columns)

    async def create_binding(self, grower, spec=None, **columns):
        spec = spec or await self.create_spec()
        defaults = {"price_fen": 1250, "months": ["2025-03", "2025-04"]}
        return await self.create(Binding, user_id=grower.id, spec_id=spec.id, **defaults | columns)

    async def create_address(self, grower, **columns):
        defaults = {
            "contact": "East greenhouse",
            "phone": "13800000000",
            "region": "山东省 潍坊市 青州市",
            "detail": "Gate 3",
            "is_default": False,
        }
        return await self.create(Address, user_id=grower.id, **defaults | columns)

    async def create_request(
        self, grower, *, status=RequestStatus.SUBMITTED, qty=100, price_fen=1250, **columns
    ):
        """Return a one-line request that is already in `status`."""
        variety = await self.create_variety()
        spec = await self.create_spec(variety)
        address = await self.create_address(grower)
        now = self.context.clock.now()
        line = {
            "spec_id": spec.id,
            "variety_id": variety.id,
            "variety_name": variety.name,
            "thumbnail_url": None,
            "size": spec.size,
            "stage": spec.stage,
            "unit": spec.unit,
            "qty": qty,
            "price_fen": price_fen,
        }
        defaults = {
            "user_id": grower.id,
            "address_id": address.id,
            "address": {
                name: getattr(address, name) for name in ("contact", "phone", "region", "detail")
            },
            "arrival_month": "2025-03",
            "note": "",
            "lines": [line],
            "total_fen": qty * price_fen,
            "status": status,
            "history": [{"status": status, "at": now.isoformat(), "note": ""}],
            "created_at": now,
        }
        return await self.create(PurchaseRequest, **defaults | columns)
