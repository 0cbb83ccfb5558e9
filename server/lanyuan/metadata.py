"""The metadata of every table, for Alembic and for entry points that load no router."""

import lanyuan.addresses.models
import lanyuan.applications.models
import lanyuan.articles.models
import lanyuan.auth.models
import lanyuan.catalogue.models
import lanyuan.contact.models
import lanyuan.core.audit
import lanyuan.core.idempotency
import lanyuan.core.rate_limits
import lanyuan.jobs.models
import lanyuan.ledger.models
import lanyuan.media.models
import lanyuan.notifications.models
import lanyuan.orders.models
import lanyuan.production.models
import lanyuan.purchase_requests.models
import lanyuan.recovery.models
import lanyuan.shop.models
import lanyuan.users.models
import lanyuan.verification.models  # noqa: F401
from lanyuan.core.models import Base

metadata = Base.metadata
