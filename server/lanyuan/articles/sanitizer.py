import re

import nh3

from lanyuan.core.error_codes import FieldCode
from lanyuan.core.fields import build_field_error

_TAGS = {
    *("h1", "h2", "h3", "h4", "p", "div", "br", "hr", "blockquote", "ul", "ol", "li"),
    *("a", "b", "strong", "i", "em", "u", "s", "sub", "sup", "img", "figure", "figcaption"),
    *("table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td"),
}
_ATTRIBUTES = {
    "a": {"href"},
    "img": {"src", "alt"},
    "ol": {"start"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}
# `data` is listed so that pasted images reach `filter_attribute`, which reports them.
_URL_SCHEMES = {"data", "http", "https", "mailto", "tel"}
_LINK_PREFIXES = ("http://", "https://", "mailto:", "tel:", "/")
_UPLOAD_URL = re.compile(r"/media/[\w-]+\.\w+")


def sanitize_html(html: str) -> str:
    """Keep text, structure, links and uploaded images; remove scripts, styles and the rest.

    An image from another server is an error, since it would tell that server who reads the page.
    """
    foreign_sources = []

    def filter_attribute(tag: str, attribute: str, value: str) -> str | None:
        if (tag, attribute) == ("img", "src") and not _UPLOAD_URL.fullmatch(value):
            foreign_sources.append(value)
        if attribute == "href" and not value.lower().startswith(_LINK_PREFIXES):
            return None
        return value

    sanitized = nh3.clean(
        html,
        tags=_TAGS,
        attributes=_ATTRIBUTES,
        attribute_filter=filter_attribute,
        url_schemes=_URL_SCHEMES,
    )
    if foreign_sources:
        raise build_field_error(
            FieldCode.INVALID_IMAGE,
            f"The image {foreign_sources[0][:100]!r} is not a url from POST /admin/images",
        )
    return sanitized
