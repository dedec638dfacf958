from tests.dictionary.workbooks import IDIOMS_FILE_NAME, build_main_row, write_workbook
from tests.processes import run_command


def test_commits_the_load_and_prints_its_counts(settings, tmp_path, get_idiom):
    path = write_workbook(tmp_path / IDIOMS_FILE_NAME, [build_main_row(), build_main_row("東道主")])

    result = run_command(settings, "load-dictionary", path)

    assert result.stdout.splitlines() == [
        "教育部《成語典》 2020_20260101",
        "added: 1",
        "changed: 0",
        "unchanged: 0",
        "skipped: 1",
        "  fewer than 4 characters: 1",
    ]
    assert get_idiom() is not None


def test_exits_with_one_line_for_a_missing_column(settings, tmp_path):
    row = build_main_row()
    del row["漢語拼音"]

    result = run_command(settings, "load-dictionary", write_workbook(tmp_path / "a.xlsx", [row]))

    assert (result.returncode, result.stdout) == (1, "")
    assert result.stderr == "error: a.xlsx: required column 漢語拼音 is missing\n"


def test_refuses_a_workbook_without_a_usable_entry(settings, tmp_path):
    path = write_workbook(tmp_path / "a.xlsx", [build_main_row("東道主")])

    result = run_command(settings, "load-dictionary", path)

    assert result.stderr == "error: a.xlsx: no usable entry; fewer than 4 characters: 1\n"


def test_warns_about_a_file_name_without_a_version(settings, tmp_path):
    path = write_workbook(tmp_path / "a.xlsx", [build_main_row()])

    result = run_command(settings, "load-dictionary", path)

    assert result.returncode == 0
    assert "warning: file name a.xlsx has no version" in result.stderr
