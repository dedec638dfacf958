import string


def test_covers_zhuyin_punctuation_and_ascii(bundled_font):
    zhuyin = "".join(map(chr, range(ord("ㄅ"), ord("ㄩ") + 1))) + "ˊˇˋ˙"
    text = zhuyin + "，。、；：！？「」『』《》（）…—～ " + string.ascii_letters + string.digits

    assert set(map(ord, text)) <= bundled_font.getBestCmap().keys()


def test_gives_the_word_joiner_no_width(bundled_font):
    glyph_name = bundled_font.getBestCmap()[0x2060]

    assert bundled_font["hmtx"][glyph_name] == (0, 0)


def test_has_an_outline_for_the_headword_character_outside_the_bmp(bundled_font):
    glyph_name = bundled_font.getBestCmap()[ord("𠟃")]

    assert bundled_font["glyf"][glyph_name].numberOfContours > 0
