from fastapi import FastAPI

from lanyuan.account_deletion import router as account_deletion
from lanyuan.addresses import router as addresses
from lanyuan.admin import router as admin
from lanyuan.applications import router as applications
from lanyuan.articles import router as articles
from lanyuan.auth import router as auth
from lanyuan.auth.dependencies import require_staff
from lanyuan.catalogue import admin_router as catalogue_admin
from lanyuan.catalogue import router as catalogue
from lanyuan.contact import router as contact
from lanyuan.growers import router as growers
from lanyuan.health import router as health
from lanyuan.imports import router as imports
from lanyuan.ledger import router as ledger
from lanyuan.media import router as media
from lanyuan.notifications import router as notifications
from lanyuan.orders import router as orders
from lanyuan.production import router as production
from lanyuan.purchase_requests import router as purchase_requests
from lanyuan.recovery import router as recovery
from lanyuan.shop import router as shop
from lanyuan.summary import router as summary
from lanyuan.users import router as users
from lanyuan.verification import page_router as verification_page
from lanyuan.verification import router as verification

# Routes are matched in this order, so the most used come first.
APP_ROUTERS = [
    catalogue.router,
    shop.router,
    verification.router,
    purchase_requests.router,
    users.router,
    health.router,
    media.router,
    addresses.router,
    articles.router,
    contact.router,
    applications.router,
    verification_page.page_router,
    orders.router,
    production.router,
    ledger.router,
    summary.router,
    notifications.router,
    auth.router,
    recovery.router,
    account_deletion.router,
]
ADMIN_ROUTERS = [
    catalogue_admin.admin_router,
    verification.admin_router,
    media.admin_router,
    articles.admin_router,
    contact.admin_router,
    applications.admin_router,
    orders.admin_router,
    production.admin_router,
    ledger.admin_router,
    auth.admin_router,
    growers.admin_router,
    admin.admin_router,
    imports.admin_router,
]


def add_routes(app: FastAPI) -> None:
    for router in APP_ROUTERS:
        app.include_router(router)
    for router in ADMIN_ROUTERS:
        app.include_router(router, prefix="/admin", tags=["admin"], dependencies=[require_staff])
