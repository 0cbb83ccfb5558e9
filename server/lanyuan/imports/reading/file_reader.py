from collections.abc import Sequence
from typing import BinaryIO

from lanyuan.imports.issues import InvalidFileError
from lanyuan.imports.reading.columns import Column, Table
from lanyuan.imports.reading.csv_reader import Encoding, read_csv_table

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_table(file: BinaryIO, columns: Sequence[Column], encoding: Encoding) -> Table:
    """Read `file` as XLSX if it is a ZIP archive, and otherwise as CSV in `encoding`."""
    file.seek(0)
    signature = file.read(len(ZIP_SIGNATURE))
    if signature == ZIP_SIGNATURE:
        # Imported here, so that the API process does not hold openpyxl in memory.
        from lanyuan.imports.reading.xlsx_reader import read_xlsx_table

        return read_xlsx_table(file, columns)
    if signature == COMPOUND_FILE_SIGNATURE:
        raise InvalidFileError(
            "the file is an XLS, ET or password-protected workbook; save it as plain XLSX or CSV"
        )
    return read_csv_table(file, columns, encoding)
