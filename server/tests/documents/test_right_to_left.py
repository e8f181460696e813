import unicodedata

import pytest

from night_patrol.documents.right_to_left import shape_letters
from tests.documents.text_document import render_text

HEBREW_GATE = "שער"
HEBREW_NORTH = "צפון"
ARABIC_NAME = "محمد"


def list_body_lines(text):
    """Of a document of one page, whose header has two lines and whose footer has one."""
    return render_text(text).list_printed_lines()[2:-1]


@pytest.mark.parametrize("word", [HEBREW_GATE, ARABIC_NAME])
def test_word_is_printed_from_right_to_left(word):
    assert list_body_lines(word) == [word[::-1]]


def test_arabic_letters_take_their_joined_forms():
    forms = [unicodedata.name(letter).split()[-2] for letter in shape_letters(ARABIC_NAME)]

    assert forms == ["INITIAL", "MEDIAL", "MEDIAL", "FINAL"]


@pytest.mark.parametrize(("pointed_word", "word"), [("שַׁעַר", HEBREW_GATE), ("مُحَمَّد", ARABIC_NAME)])
def test_vowel_marks_are_left_out(pointed_word, word):
    assert list_body_lines(pointed_word) == [word[::-1]]


def test_number_in_right_to_left_text_keeps_its_order():
    assert list_body_lines(f"{HEBREW_GATE} 12") == [f"12{HEBREW_GATE[::-1]}"]


def test_right_to_left_name_keeps_its_position_in_an_english_sentence():
    assert list_body_lines(f"By {ARABIC_NAME} at 22:00") == [f"By{ARABIC_NAME[::-1]}at22:00"]


@pytest.mark.parametrize("separator", [" ", ""], ids=["many words", "one word"])
def test_wrapped_text_starts_on_its_first_line(separator):
    lines = list_body_lines(separator.join([HEBREW_NORTH, *[HEBREW_GATE] * 60]))

    assert len(lines) > 1
    assert lines[0].endswith(HEBREW_NORTH[::-1])


def test_empty_line_is_accepted():
    assert list_body_lines(f"{HEBREW_GATE}\n\nGate") == [HEBREW_GATE[::-1], "Gate"]


def test_markup_is_not_interpreted():
    assert "<b>&amp;" in list_body_lines(f"Gate <b>&amp; at {HEBREW_GATE}")[0]
