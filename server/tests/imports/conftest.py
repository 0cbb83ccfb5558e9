import io

import pytest

from lanyuan.core.audit import OPERATOR
from lanyuan.imports.schemas import HeaderLanguage, ImportOptions, TableKind
from lanyuan.imports.service import ImportRejectedError, export_table, import_file


class Tables:
    """Imports and exports through the service, in this process."""

    def __init__(self, context):
        self.context = context

    async def import_content(self, kind, content, **options):
        return await import_file(
            self.context.database,
            kind=TableKind(kind),
            file=io.BytesIO(content.encode() if isinstance(content, str) else content),
            options=ImportOptions(**options),
            passwords=self.context.passwords,
            actor=OPERATOR,
            now=self.context.clock.now(),
        )

    async def get_issues(self, kind, content):
        with pytest.raises(ImportRejectedError) as rejection:
            await self.import_content(kind, content)
        return rejection.value.issues

    async def export_content(self, kind, language=HeaderLanguage.ENGLISH):
        chunks = export_table(self.context.database, kind=TableKind(kind), language=language)
        return b"".join([chunk async for chunk in chunks])

    async def load_records(self, statement):
        async with self.context.database.autocommit() as session:
            return (await session.scalars(statement)).all()


@pytest.fixture
def tables(context):
    return Tables(context)
