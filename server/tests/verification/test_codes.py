import pytest
from hypothesis import given
from hypothesis import strategies as st

from lanyuan.verification.codes import format_code, generate_code, normalize_code

codes = st.from_regex(r"[A-Z0-9]{12,20}", fullmatch=True)


@given(codes, st.data())
def test_case_width_and_separators_are_ignored(code, data):
    typed = ""
    for character in code:
        variants = [character, character.lower(), chr(ord(character) + 0xFEE0)]
        typed += data.draw(st.sampled_from(variants))
        typed += data.draw(st.sampled_from(["", " ", "-", "\u3000", "－", "—", "\u200b"]))
    assert normalize_code(typed) == code


@given(codes)
def test_a_formatted_code_reads_back(code):
    assert normalize_code(format_code(code)) == code


@pytest.mark.parametrize(
    "text", ["", "A" * 11, "A" * 21, "A" * 12 + "ß", "A" * 12 + "兰", "٣" * 12]
)
def test_other_text_is_refused(text):
    with pytest.raises(ValueError, match="12 to 20 letters and digits"):
        normalize_code(text)


def test_generated_codes_have_no_look_alike_characters():
    characters = {character for _ in range(500) for character in generate_code()[2:]}
    assert characters.isdisjoint("0OQ1IL2Z5S8B6GUV")
    assert len(characters) == 20
