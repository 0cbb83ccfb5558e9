import csv
import io
import zipfile

from openpyxl import Workbook

from lanyuan.imports.reading.csv_reader import Encoding
from lanyuan.imports.reading.file_reader import read_table
from lanyuan.imports.reading.rows import RowSource


def build_csv(rows, delimiter=","):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue()


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_member(archive_content, name, content):
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(archive_content)) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for member in source.namelist():
            target.writestr(member, content if member == name else source.read(member))
    return output.getvalue()


def open_rows(content, columns, encoding=Encoding.UTF_8, max_row_count=10_000):
    content = content.encode() if isinstance(content, str) else content
    return RowSource(read_table(io.BytesIO(content), columns, encoding), columns, max_row_count)


def get_locations(issues):
    return [(issue.row, issue.column) for issue in issues]
