"""Renders the page that a cup's QR code opens in a phone's browser."""

from base64 import b64encode
from hashlib import sha256
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from markupsafe import Markup

from lanyuan.core.clock import BUSINESS_TIME_ZONE
from lanyuan.verification.codes import format_code
from lanyuan.verification.page_text import PAGE_TEXT, Language, PageState
from lanyuan.verification.schemas import VerificationRead

_TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
_STYLESHEET = (_TEMPLATE_DIRECTORY / "page.css").read_text("utf-8")
_STYLESHEET_HASH = b64encode(sha256(_STYLESHEET.encode()).digest()).decode()
_TEMPLATE = Environment(
    loader=FileSystemLoader(_TEMPLATE_DIRECTORY),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
).get_template("page.html.jinja")

PAGE_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{_STYLESHEET_HASH}'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


def choose_language(requested: str, accept_language: str) -> Language:
    """Chinese, unless the `lang` parameter or the browser's first language is another."""
    preference = (requested or accept_language).strip().lower()
    return "zh" if preference in ("", "*") or preference.startswith("zh") else "en"


def render_page(
    state: PageState,
    *,
    language: Language,
    code: str = "",
    idempotency_key: str = "",
    verification: VerificationRead | None = None,
) -> str:
    text = PAGE_TEXT[language]
    details = {}
    if verification and verification.first_queried_at:
        first_queried_at = verification.first_queried_at.astimezone(BUSINESS_TIME_ZONE)
        details = {
            "produced_on": text.date_format.format(verification.produced_on),
            "first_queried_on": text.date_format.format(first_queried_at),
            "first_queried_time": f"{first_queried_at:%H:%M}",
            "query_count": f"{verification.query_count:,}",
        }
    return _TEMPLATE.render(
        stylesheet=Markup(_STYLESHEET),
        state=state,
        language=language,
        text=text,
        code=format_code(code),
        idempotency_key=idempotency_key,
        verification=verification,
        details=details,
    )
