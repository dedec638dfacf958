"""Write assets/fonts/QuebaoKai.ttf, the subset of TW-Kai that the app bundles.

Usage: PYTHONPATH=server server/.venv/bin/python tools/subset_font.py WORKBOOK...
"""

from pathlib import Path
from typing import Annotated

import typer
from fontTools import subset
from fontTools.fontBuilder import FontBuilder
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

from quebao.dictionary.parser import parse_workbook
from quebao.dictionary.workbook import read_workbook

FAMILY_NAME = "QuebaoKai"
OUTPUT_PATH = Path(__file__).resolve().parents[1] / "assets" / "fonts" / f"{FAMILY_NAME}.ttf"
DEBIAN_FONT_DIRECTORY = Path("/usr/share/fonts/truetype/cns11643")
# The name table's family, unique, full and PostScript names.
FAMILY_NAME_IDS = (1, 3, 4, 6)
ZERO_WIDTH_CODE_POINTS = (0x200B, 0x2060)
CODE_POINT_RANGES = (
    (0x0020, 0x007E),  # ASCII
    (0x00A0, 0x00FF),  # Latin-1
    (0x02C7, 0x02D9),  # Zhuyin tone marks
    (0x2010, 0x2027),  # Dashes, quotation marks and the ellipsis
    (0x3000, 0x301F),  # CJK punctuation
    (0x3105, 0x3129),  # Zhuyin
    (0xFF01, 0xFF5E),  # Full-width forms
)


def list_base_code_points() -> set[int]:
    """Return CODE_POINT_RANGES and Big5's 5,401 common characters, 0xA440 to 0xC67E."""
    trail_bytes = {*range(0x40, 0x7F), *range(0xA1, 0xFF)}
    big5_codes = (code for code in range(0xA440, 0xC67F) if code & 0xFF in trail_bytes)
    code_points = {ord(code.to_bytes(2).decode("big5")) for code in big5_codes}
    return code_points.union(*(range(first, last + 1) for first, last in CODE_POINT_RANGES))


def add_glyph(font: TTFont, name: str, pen: TTGlyphPen, metrics: tuple[int, int]) -> None:
    font["glyf"][name] = pen.glyph()
    font["hmtx"][name] = metrics
    font.setGlyphOrder(font["glyf"].glyphOrder)


def build_font(font_directory: Path, code_points: set[int]) -> TTFont:
    font = TTFont(font_directory / "TW-Kai-98_1.ttf", recalcTimestamp=False)
    options = subset.Options(hinting=False, notdef_outline=True)
    # The app lays out Zhuyin itself and sets no vertical text.
    options.drop_tables += ["FFTM", "GDEF", "GPOS", "GSUB", "vhea", "vmtx"]
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=code_points)
    subsetter.subset(font)
    glyph_names = dict(font.getBestCmap())

    extension_font = TTFont(font_directory / "TW-Kai-Ext-B-98_1.ttf")
    extension_names = extension_font.getBestCmap()
    extension_glyphs = extension_font.getGlyphSet()
    for code_point in sorted((code_points - glyph_names.keys()) & extension_names.keys()):
        source_name = extension_names[code_point]
        pen = TTGlyphPen(extension_glyphs)
        extension_glyphs[source_name].draw(pen)
        glyph_names[code_point] = f"u{code_point:X}"
        add_glyph(font, glyph_names[code_point], pen, extension_font["hmtx"][source_name])

    add_glyph(font, "zerowidth", TTGlyphPen(None), (0, 0))
    glyph_names |= dict.fromkeys(ZERO_WIDTH_CODE_POINTS, "zerowidth")
    FontBuilder(font=font).setupCharacterMap(glyph_names)
    for record in font["name"].names:
        if record.nameID in FAMILY_NAME_IDS:
            record.string = FAMILY_NAME
    return font


def list_workbook_code_points(path: Path) -> set[int]:
    """Return the code points of the text that the app sets in this font."""
    texts = []
    for entry in parse_workbook(read_workbook(path)).entries.values():
        texts += [entry.text, *entry.synonyms, *entry.antonyms]
        for sense in entry.senses:
            texts += [sense["meaning"], sense["usage"] or "", *sense["examples"]]
    return set(map(ord, "".join(texts)))


def write_font(
    workbook_paths: Annotated[list[Path], typer.Argument(help="Both dictionaries' files.")],
    font_directory: Annotated[Path, typer.Option(help="Holds TW-Kai.")] = DEBIAN_FONT_DIRECTORY,
) -> None:
    code_points = list_base_code_points().union(*map(list_workbook_code_points, workbook_paths))
    font = build_font(font_directory, code_points)
    font.save(OUTPUT_PATH)
    typer.echo(f"{len(font.getBestCmap()):,} characters, {OUTPUT_PATH.stat().st_size:,} bytes")


if __name__ == "__main__":
    typer.run(write_font)
