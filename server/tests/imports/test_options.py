import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.catalogue.models import Size
from lanyuan.imports.parsing.options import (
    parse_boolean,
    parse_permissions,
    parse_size,
    parse_stage,
)
from lanyuan.users.models import Permission


@given(st.sampled_from(Size), st.sampled_from(["", "0", '"', "″", "”", "寸", " 英寸", " IN"]))
def test_size_is_read_with_any_inch_suffix(size, suffix):
    assert parse_size(size + suffix) == size


@given(st.lists(st.sampled_from(Permission)), st.sampled_from([" ", ", ", "；", "、"]))
def test_permission_list_parses_back(permissions, separator):
    assert parse_permissions(separator.join(permissions).upper()) == permissions


@pytest.mark.parametrize(
    ("parse", "text"),
    [
        (parse_size, "2.8"),
        (parse_stage, "大苗"),
        (parse_boolean, "2"),
        (parse_permissions, "admin"),
    ],
)
def test_unknown_option_lists_the_expected_ones(parse, text):
    with pytest.raises(ValueError, match="expected"):
        parse(text)
