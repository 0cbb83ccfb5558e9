from typing import Annotated

from fastapi import APIRouter, Query

from lanyuan.articles import service
from lanyuan.articles.models import Article
from lanyuan.articles.schemas import (
    ArticleCreate,
    ArticleRead,
    ArticleSummary,
    ArticleUpdate,
    StaffArticleRead,
)
from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.audited_rows import delete_row, get_row
from lanyuan.core.dependencies import Autocommit, Now, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page, PageQuery
from lanyuan.core.response_cache import CachedRoute, clear_cache_after_write

router = APIRouter(tags=["articles"], route_class=CachedRoute)
admin_router = APIRouter(tags=["articles"], dependencies=[clear_cache_after_write])


@router.get("/articles")
async def list_articles(
    query: Annotated[PageQuery, Query()], session: Autocommit, now: Now
) -> Page[ArticleSummary]:
    return await service.list_published_articles(session, query=query, now=now)


@router.get("/articles/{article_id}")
async def get_article(article_id: Id, session: Autocommit, now: Now) -> ArticleRead:
    return await service.get_published_article(session, article_id=article_id, now=now)


@admin_router.get("/articles")
async def list_staff_articles(
    query: Annotated[PageQuery, Query()], session: Autocommit
) -> Page[ArticleSummary]:
    """Includes the articles that are scheduled for later."""
    return await service.list_all_articles(session, query=query)


@admin_router.post("/articles", status_code=201)
async def create_article(
    data: ArticleCreate, actor: CurrentStaff, session: Transaction, now: Now
) -> StaffArticleRead:
    article = await service.create_article(session, data=data, actor=actor, now=now)
    return StaffArticleRead.model_validate(article)


@admin_router.get("/articles/{article_id}")
async def get_staff_article(article_id: Id, session: Autocommit) -> StaffArticleRead:
    return StaffArticleRead.model_validate(await get_row(session, Article, article_id))


@admin_router.patch("/articles/{article_id}")
async def update_article(
    article_id: Id, data: ArticleUpdate, actor: CurrentStaff, session: Transaction, now: Now
) -> StaffArticleRead:
    article = await service.update_article(
        session, article_id=article_id, data=data, actor=actor, now=now
    )
    return StaffArticleRead.model_validate(article)


@admin_router.delete("/articles/{article_id}", status_code=204)
async def delete_article(
    article_id: Id, actor: CurrentStaff, session: Transaction, now: Now
) -> None:
    await delete_row(session, Article, article_id, actor=actor, now=now)
