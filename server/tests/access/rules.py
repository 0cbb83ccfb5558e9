"""Who may call each route. Add a new route to the table of its feature."""

from dataclasses import dataclass

from lanyuan.users.models import Permission


@dataclass(frozen=True)
class Rule:
    """`body` is a valid body, for a route that needs one before it looks up a path id."""

    audience: str
    permission: Permission | None = None
    body: dict | None = None


PUBLIC = Rule("visitor")
STAFF = Rule("staff")
SIGNED_IN = Rule("grower")
SHOP = Rule("grower", Permission.SHOP)
ORDERS = Rule("grower", Permission.ORDERS)
PRODUCTION = Rule("grower", Permission.PRODUCTION)
ACCOUNT = Rule("grower", Permission.ACCOUNT)
LEDGER = Rule("grower", Permission.LEDGER)

ADDRESS_BODY = {"contact": "东棚", "phone": "13800000000", "region": "山东省", "detail": "3 号门"}

RULES_BY_FEATURE = {
    "health": {
        "GET /health/ping": PUBLIC,
        "GET /health/ready": PUBLIC,
    },
    "auth": {
        "POST /auth/login": PUBLIC,
        "POST /admin/login": PUBLIC,
        "POST /auth/logout": SIGNED_IN,
        "GET /me": SIGNED_IN,
    },
    "recovery": {
        "POST /auth/reset-code": PUBLIC,
        "POST /auth/reset": PUBLIC,
        "POST /auth/recover": PUBLIC,
        "POST /me/password": SIGNED_IN,
    },
    "account_deletion": {
        "GET /me/deletion": SIGNED_IN,
        "POST /me/deletion": SIGNED_IN,
    },
    "catalogue": {
        "GET /series": PUBLIC,
        "GET /series/{series_id}/varieties": PUBLIC,
        "GET /varieties": PUBLIC,
        "GET /varieties/{variety_id}": PUBLIC,
    },
    "articles": {
        "GET /articles": PUBLIC,
        "GET /articles/{article_id}": PUBLIC,
    },
    "contact": {
        "GET /contact": PUBLIC,
    },
    "verification": {
        "GET /verify/{code}": PUBLIC,
    },
    "applications": {
        "POST /applications": PUBLIC,
        "GET /applications/{receipt}": PUBLIC,
    },
    "shop": {
        "GET /shop": SHOP,
        "GET /shop/filters": SHOP,
    },
    "addresses": {
        "GET /addresses": SIGNED_IN,
        "POST /addresses": SIGNED_IN,
        "GET /addresses/{address_id}": SIGNED_IN,
        "PUT /addresses/{address_id}": Rule("grower", body=ADDRESS_BODY),
        "DELETE /addresses/{address_id}": SIGNED_IN,
    },
    "purchase_requests": {
        "GET /requests": SHOP,
        "POST /requests": SHOP,
        "GET /requests/{request_id}": SHOP,
        "POST /requests/{request_id}/cancel": SHOP,
    },
    "orders": {
        "GET /orders": ORDERS,
        "GET /orders/{order_id}": ORDERS,
    },
    "production": {
        "GET /production-orders": PRODUCTION,
        "GET /production-orders/{production_order_id}": PRODUCTION,
    },
    "ledger": {
        "GET /account": ACCOUNT,
        "GET /ledger": LEDGER,
        "GET /ledger/statement": LEDGER,
    },
    "summary": {
        "GET /summary": SIGNED_IN,
    },
    "notifications": {
        "GET /notifications": SIGNED_IN,
        "GET /notifications/unread-count": SIGNED_IN,
        "POST /notifications/read": SIGNED_IN,
        "POST /notifications/{notification_id}/read": SIGNED_IN,
    },
}
RULES = {route: rule for rules in RULES_BY_FEATURE.values() for route, rule in rules.items()}


def get_rule(route):
    """Every route under /admin is for staff unless a table says otherwise."""
    return RULES.get(route, STAFF if " /admin/" in route else None)
