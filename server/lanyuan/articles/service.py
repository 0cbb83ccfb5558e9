from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.articles.models import Article
from lanyuan.articles.schemas import ArticleCreate, ArticleRead, ArticleSummary, ArticleUpdate
from lanyuan.catalogue.service import require_cover_image
from lanyuan.core.audit import Actor
from lanyuan.core.audited_rows import create_row, get_row, update_row
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, PageQuery, fetch_page
from lanyuan.media.urls import build_image_url, build_thumbnail_url

_KEYSET = Keyset(Article.published_at, Article.id, descending=True)
_SELECT_ALL = select(Article.id, Article.title, Article.cover_image_id, Article.published_at)
_SELECT_PUBLISHED = _SELECT_ALL.where(Article.published_at <= bindparam("now"))


async def list_published_articles(
    session: AsyncSession, *, query: PageQuery, now: datetime
) -> Page[ArticleSummary]:
    return await fetch_page(
        session,
        _SELECT_PUBLISHED,
        keyset=_KEYSET,
        query=query,
        convert=_build_summary,
        parameters={"now": now},
    )


async def list_all_articles(session: AsyncSession, *, query: PageQuery) -> Page[ArticleSummary]:
    return await fetch_page(
        session, _SELECT_ALL, keyset=_KEYSET, query=query, convert=_build_summary
    )


async def get_published_article(
    session: AsyncSession, *, article_id: int, now: datetime
) -> ArticleRead:
    article = await get_row(session, Article, article_id)
    if article.published_at > now:
        raise NotFoundError("Article", article_id)
    return ArticleRead(
        id=article.id,
        title=article.title,
        cover_url=build_image_url(article.cover_image_id),
        published_at=article.published_at,
        body=article.body,
    )


async def create_article(
    session: AsyncSession, *, data: ArticleCreate, actor: Actor, now: datetime
) -> Article:
    await require_cover_image(session, image_id=data.cover_image_id)
    values = data.model_dump(by_alias=False) | {"published_at": data.published_at or now}
    return await create_row(session, Article, values, actor=actor, now=now)


async def update_article(
    session: AsyncSession, *, article_id: int, data: ArticleUpdate, actor: Actor, now: datetime
) -> Article:
    await require_cover_image(session, image_id=data.cover_image_id)
    return await update_row(session, Article, article_id, data, actor=actor, now=now)


def _build_summary(row: Any) -> ArticleSummary:
    return ArticleSummary(
        id=row.id,
        title=row.title,
        cover_url=build_thumbnail_url(row.cover_image_id),
        published_at=row.published_at,
    )
