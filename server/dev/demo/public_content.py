"""Articles, the company's fictional contact details, and the cup codes of dev/cup-codes.json."""

import json
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.catalogue import DEMO_DIRECTORY, store_demo_image
from lanyuan.articles.schemas import ArticleCreate
from lanyuan.articles.service import create_article
from lanyuan.catalogue.models import Variety
from lanyuan.contact.schemas import ContactDetails
from lanyuan.contact.service import set_contact
from lanyuan.core.audit import OPERATOR
from lanyuan.core.context import AppContext
from lanyuan.verification.models import AuthCode

CUP_CODES_PATH = DEMO_DIRECTORY.parents[2] / "dev" / "cup-codes.json"
# File name, title, cover image and age in days.
ARTICLES = (
    ("timing-spikes", "Timing spikes for Spring Festival", "coral-potted", 4),
    ("watering-moss", "水苔栽培怎么浇水、怎么施肥", "lime-potted", 19),
    ("receiving-seedlings", "The first two weeks after seedlings arrive", "blush-potted", 41),
    ("preventing-soft-rot", "高温高湿季节如何防住软腐病", "violet-potted", 76),
)


async def load_public_content(session: AsyncSession, context: AppContext) -> None:
    await _load_articles(session, context)
    await _load_contact(session, context)
    await _load_cup_codes(session, context)


async def _load_articles(session: AsyncSession, context: AppContext) -> None:
    now = context.clock.now()
    for file_name, title, cover, age_days in ARTICLES:
        article = ArticleCreate(
            title=title,
            cover_image_id=await store_demo_image(session, context, cover),
            body=(DEMO_DIRECTORY / "articles" / f"{file_name}.html").read_text("utf-8"),
            published_at=now - timedelta(days=age_days),
        )
        await create_article(session, data=article, actor=OPERATOR, now=now)


async def _load_contact(session: AsyncSession, context: AppContext) -> None:
    contact = ContactDetails(
        phone_text="020-0000 8800",
        address_text="广东省广州市从化区兰源路 18 号 兰源种苗中心",
        lat=23.5486,
        lng=113.5812,
        wechat_qr_image_id=await store_demo_image(session, context, "wechat-qr"),
    )
    await set_contact(session, data=contact, actor=OPERATOR, now=context.clock.now())


async def _load_cup_codes(session: AsyncSession, context: AppContext) -> None:
    now = context.clock.now()
    produced_on = (now - timedelta(days=150)).date()
    variety_ids = (
        await session.scalars(select(Variety.id).where(Variety.patented).order_by(Variety.id))
    ).all()
    for index, entry in enumerate(json.loads(CUP_CODES_PATH.read_bytes())):
        is_queried = entry["state"] == "queried"
        session.add(
            AuthCode(
                code=entry["code"],
                variety_id=variety_ids[index % len(variety_ids)],
                batch_no=f"B{produced_on:%y%m}-{index + 14}",
                nursery_name="Zhangzhou No. 2",
                produced_on=produced_on,
                first_queried_at=now - timedelta(days=23) if is_queried else None,
                query_count=3 if is_queried else 0,
                revoked_at=now - timedelta(days=9) if entry["state"] == "revoked" else None,
            )
        )
