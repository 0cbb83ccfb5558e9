"""Declares error responses in the OpenAPI document."""

from typing import Any

from lanyuan.core.errors import ErrorBody

_ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
_DESCRIPTIONS = {
    401: "The token or the credentials are not valid.",
    403: "The account lacks access.",
    404: "The resource does not exist for this account.",
    409: "The change conflicts with the current state.",
    413: "The body exceeds a size limit.",
    422: "A field is not valid.",
    423: "Sign-in is locked until `retryAt`.",
    429: "A rate limit applies until `retryAt`.",
    503: "The database is unavailable.",
}


def declare_errors(
    *status_codes: int, model: type[ErrorBody] = ErrorBody
) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses`, for errors that `add_implied_errors` does not cover."""
    return {
        status_code: {"model": model, "description": _DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }


def add_implied_errors(document: dict[str, Any]) -> None:
    """Declare on each operation the errors that follow from its security, parameters and method."""
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            status_codes = []
            if "security" in operation:
                status_codes += [401, 403]
            if "{" in path:
                status_codes.append(404)
            if method != "get":
                status_codes.append(409)
            if "requestBody" in operation:
                status_codes.append(413)
            responses = operation["responses"]
            for status_code in status_codes:
                description = _DESCRIPTIONS[status_code]
                responses.setdefault(
                    str(status_code), {"description": description, "content": _ERROR_CONTENT}
                )
            operation["responses"] = dict(sorted(responses.items()))
