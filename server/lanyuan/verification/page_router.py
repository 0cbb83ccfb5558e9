from secrets import token_urlsafe
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Header
from fastapi.responses import HTMLResponse
from sqlalchemy import exc

from lanyuan.core.dependencies import Autocommit, ClientAddress, Now
from lanyuan.core.errors import RateLimitedError
from lanyuan.verification import service
from lanyuan.verification.codes import normalize_code
from lanyuan.verification.page import PAGE_HEADERS, choose_language, render_page
from lanyuan.verification.page_text import Language, PageState

page_router = APIRouter(include_in_schema=False)


async def get_language(lang: str = "", accept_language: Annotated[str, Header()] = "") -> Language:
    return choose_language(lang, accept_language)


PageLanguage = Annotated[Language, Depends(get_language)]


@page_router.get("/v/{text}")
async def get_verification_page(text: str, language: PageLanguage) -> HTMLResponse:
    """Reads nothing: link previews load this page, and it must not reveal which codes exist."""
    try:
        code = normalize_code(text)
    except ValueError:
        return _build_malformed_response(language)
    html = render_page("ready", language=language, code=code, idempotency_key=token_urlsafe(16))
    return HTMLResponse(html, headers=PAGE_HEADERS)


@page_router.post("/v/{text}")
async def submit_verification_page(
    text: str,
    idempotency_key: Annotated[str, Form(alias="idempotencyKey", pattern=r"^[!-~]{1,128}$")],
    language: PageLanguage,
    client_address: ClientAddress,
    session: Autocommit,
    now: Now,
) -> HTMLResponse:
    """The form's key makes a double tap, a reload and a change of language count once."""
    try:
        code = normalize_code(text)
    except ValueError:
        return _build_malformed_response(language)

    state: PageState
    verification, status_code, headers = None, 200, PAGE_HEADERS
    try:
        verification = await service.verify_code(
            session,
            code=code,
            idempotency_key=idempotency_key,
            client_address=client_address,
            now=now,
        )
        state = verification.result.value
    except RateLimitedError as error:
        state, status_code, headers = "limited", error.status_code, PAGE_HEADERS | error.headers
    except (exc.OperationalError, exc.TimeoutError):
        state, status_code = "failed", 503
    html = render_page(
        state,
        language=language,
        code=code,
        idempotency_key=idempotency_key,
        verification=verification,
    )
    return HTMLResponse(html, status_code, headers)


def _build_malformed_response(language: Language) -> HTMLResponse:
    return HTMLResponse(render_page("malformed", language=language), 422, PAGE_HEADERS)
