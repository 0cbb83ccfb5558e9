import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.imports.issues import InvalidFileError
from lanyuan.imports.parsing.numbers import parse_fen
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.csv_reader import Encoding
from tests.imports.support import build_csv, get_locations, open_rows

COLUMNS = (
    Column("name", "name", "名称", is_value_required=True),
    Column("price_fen", "unit_price", "单价", parse_fen, is_header_required=True),
    Column("unit", "unit", "单位"),
)


def read_values(content, **options):
    rows = open_rows(content, COLUMNS, **options)
    values = [(row.values["name"], row.values["price_fen"]) for row in rows]
    assert rows.issues == []
    return values


def read_issues(content):
    rows = open_rows(content, COLUMNS)
    list(rows)
    return rows.issues


@given(
    names=st.lists(st.text('兰a1,;\t"\n ').map(lambda text: f"a{text}z"), max_size=5),
    header=st.sampled_from(
        [["name", "unit_price"], [" NAME", "Unit Price "], ["名称 / Name*", "单价（元）"]]
    ),
    titles=st.lists(
        st.sampled_from([[], ["", ""], ["2027 价格表"], ["name"], ["a, b; c"]]), max_size=3
    ),
    delimiter=st.sampled_from(",;\t"),
    bom=st.sampled_from(["", "\ufeff"]),
    encoding=st.sampled_from(Encoding),
)
def test_any_saved_form_gives_the_same_rows(names, header, titles, delimiter, bom, encoding):
    body = [row for name in names for row in ([name, "¥1,250.00"], ["", ""], [])]
    content = (bom + build_csv([*titles, header, *body], delimiter)).encode(encoding)

    assert read_values(content, encoding=encoding) == [(name, 125000) for name in names]


@given(st.binary(max_size=60))
def test_arbitrary_bytes_never_crash_the_reader(body):
    try:
        rows = open_rows(b"name,unit_price\n" + body, COLUMNS)
        parsed_count = len(list(rows))
    except InvalidFileError:
        return
    assert parsed_count + len({issue.row for issue in rows.issues}) == rows.row_count


@pytest.mark.parametrize(
    ("actual", "option"),
    [("gb18030", Encoding.UTF_8), ("utf-8", Encoding.GB18030), ("utf-16", Encoding.UTF_8)],
)
def test_wrong_encoding_names_the_option(actual, option):
    with pytest.raises(InvalidFileError, match="option encoding"):
        read_values("name,unit_price\n兰花,1".encode(actual), encoding=option)


def test_rows_are_numbered_as_in_a_spreadsheet():
    issues = read_issues('Title\n\nName,Unit price\n"two\nlines",1\n\n,x\n')

    assert get_locations(issues) == [(6, "Name"), (6, "Unit price")]


def test_unquoted_thousands_separator_is_not_misread():
    assert get_locations(read_issues("name,unit_price\na,1,250.00")) == [(2, None)]


def test_spreadsheet_error_is_not_stored_as_text():
    assert get_locations(read_issues("name,unit_price\n#N/A,1")) == [(2, "name")]


def test_unclosed_quote_does_not_swallow_rows():
    with pytest.raises(InvalidFileError, match="quotation marks"):
        read_values('name,unit_price\n"a,1\nb,2')


def test_header_repeated_on_a_later_page_is_skipped():
    assert read_values("name,unit_price\na,1\nname,unit_price\nb,2") == [("a", 100), ("b", 200)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "no header"),
        ("name,cost", r"lacks unit_price \(单价\)"),
        ("name,unit_price,单价", "twice"),
        ("name,unit_price,unti", r"rename it to one of unit \(单位\)"),
        ("name,unit_price\n" + '"\n",' * 30_000, "exceeds 100,000 characters"),
        (b"\xd0\xcf\x11\xe0", "XLS"),
    ],
    ids=["empty", "missing", "repeated", "misspelt", "long row", "xls"],
)
def test_unreadable_file_names_the_cause(content, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        read_values(content)


@pytest.mark.parametrize("header", ["name,unit_price,备注", "name,unit_price,owner,unit"])
def test_column_that_cannot_be_a_misspelling_is_ignored(header):
    assert read_values(f"{header}\na,1,x") == [("a", 100)]


def test_row_limit_is_named():
    with pytest.raises(InvalidFileError, match="over 1 rows"):
        read_values("name,unit_price\na,1\nb,2", max_row_count=1)


def test_row_that_ends_before_a_required_column_is_refused():
    assert get_locations(read_issues("name,unit_price\na,1\nb")) == [(3, "unit_price")]


def test_row_that_ends_before_an_optional_column_is_read():
    assert read_values("name,unit_price,unit\na,1") == [("a", 100)]
