from base64 import urlsafe_b64encode

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.core.errors import InvalidFieldsError
from lanyuan.core.pagination import Keyset
from lanyuan.users.models import User

KEYSET = Keyset(User.display_name, User.id)


@given(st.text(st.characters(codec="utf-8", min_codepoint=1)), st.integers(1, 2**63 - 1))
def test_cursor_round_trips(name, user_id):
    cursor = KEYSET.encode_cursor({"cursor_0": name, "cursor_1": user_id})

    assert KEYSET.decode_cursor(cursor) == (name, user_id)


@given(st.text(max_size=8))
def test_arbitrary_text_is_not_a_cursor(text):
    with pytest.raises(InvalidFieldsError):
        KEYSET.decode_cursor(text)


@pytest.mark.parametrize("position", [rb'["\u0000",1]', b'["a",9223372036854775808]', b'["a"]'])
def test_position_that_postgresql_cannot_compare_is_refused(position):
    with pytest.raises(InvalidFieldsError):
        KEYSET.decode_cursor(urlsafe_b64encode(position).decode())


async def test_page_size_over_the_limit_is_422(grower_client):
    response = await grower_client.get("/requests", params={"limit": 101})

    assert response.json()["fields"] == {"limit": "tooLarge"}
