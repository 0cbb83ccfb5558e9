"""A grower who has addresses has exactly one default."""

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.addresses.models import Address
from lanyuan.addresses.schemas import AddressQuery, AddressRead, AddressWrite
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError, NotFoundError
from lanyuan.core.pagination import Keyset, Page, fetch_page
from lanyuan.users.models import User

MAX_ADDRESS_COUNT = 100

_READ_ADDRESSES = select(Address.__table__).where(Address.user_id == bindparam("user_id"))
_READ_ADDRESS = _READ_ADDRESSES.where(Address.id == bindparam("address_id"))
_KEYSET = Keyset(Address.is_default, Address.id, descending=True)


async def list_addresses(
    session: AsyncSession, *, user_id: int, query: AddressQuery
) -> Page[AddressRead]:
    return await fetch_page(
        session,
        _READ_ADDRESSES,
        keyset=_KEYSET,
        query=query,
        convert=AddressRead.model_validate,
        parameters={"user_id": user_id},
    )


async def get_address(session: AsyncSession, *, user_id: int, address_id: int) -> AddressRead:
    parameters = {"user_id": user_id, "address_id": address_id}
    row = (await session.execute(_READ_ADDRESS, parameters)).first()
    if row is None:
        raise NotFoundError("Address", address_id)
    return AddressRead.model_validate(row)


async def _lock_address_book(session: AsyncSession, user_id: int) -> None:
    read_user = select(User.id).filter_by(id=user_id, deleted_at=None)
    if await session.scalar(read_user.with_for_update(key_share=True)) is None:
        raise NotFoundError("Grower", user_id)


async def _lock_address(session: AsyncSession, user_id: int, address_id: int) -> Address:
    await _lock_address_book(session, user_id)
    address = await session.scalar(select(Address).filter_by(user_id=user_id, id=address_id))
    if address is None:
        raise NotFoundError("Address", address_id)
    return address


async def _set_default(session: AsyncSession, address: Address) -> None:
    await session.execute(
        update(Address).filter_by(user_id=address.user_id, is_default=True).values(is_default=False)
    )
    address.is_default = True


async def _move_default_from(session: AsyncSession, address: Address) -> None:
    """Make the newest other address the default, if there is one."""
    successor = await session.scalar(
        select(Address)
        .where(Address.user_id == address.user_id, Address.id != address.id)
        .order_by(Address.id.desc())
        .limit(1)
    )
    if successor is not None:
        await _set_default(session, successor)


async def create_address(session: AsyncSession, *, user_id: int, data: AddressWrite) -> int:
    await _lock_address_book(session, user_id)
    count_addresses = select(func.count()).where(Address.user_id == user_id)
    address_count = (await session.scalars(count_addresses)).one()
    if address_count >= MAX_ADDRESS_COUNT:
        raise ConflictError(
            ErrorCode.ADDRESS_LIMIT_REACHED, f"A grower has at most {MAX_ADDRESS_COUNT} addresses."
        )
    address = Address(user_id=user_id, **dict(data))
    if data.is_default or address_count == 0:
        await _set_default(session, address)
    session.add(address)
    await session.flush()
    return address.id


async def update_address(
    session: AsyncSession, *, user_id: int, address_id: int, data: AddressWrite
) -> AddressRead:
    address = await _lock_address(session, user_id, address_id)
    address.contact = data.contact
    address.phone = data.phone
    address.region = data.region
    address.detail = data.detail
    if data.is_default and not address.is_default:
        await _set_default(session, address)
    elif address.is_default and not data.is_default:
        await _move_default_from(session, address)
    return AddressRead.model_validate(address)


async def delete_address(session: AsyncSession, *, user_id: int, address_id: int) -> None:
    address = await _lock_address(session, user_id, address_id)
    if address.is_default:
        await _move_default_from(session, address)
    await session.delete(address)
