"""Size limits, and extraction of the workbook from the zip file in which the ministry ships it."""

import zlib
from io import BytesIO
from pathlib import Path, PurePosixPath
from zipfile import BadZipFile, ZipFile, is_zipfile

from quebao.dictionary.errors import DictionaryFormatError

MAX_PACKED_BYTES = 64 * 1024 * 1024
MAX_UNPACKED_BYTES = 256 * 1024 * 1024
WORKBOOK_SUFFIXES = (".xlsx", ".xls")
# An xlsx file is itself a zip file, with this member.
XLSX_MANIFEST_NAME = "[Content_Types].xml"


def read_workbook_file(path: Path) -> tuple[str, bytes]:
    """Return the name and content of the workbook that `path` is or contains."""
    try:
        _check_size(path.name, "size", path.stat().st_size, MAX_PACKED_BYTES)
        name, content = path.name, path.read_bytes()
        member_names = _list_checked_members(name, content)
        if member_names and XLSX_MANIFEST_NAME not in member_names:
            name, content = _extract_workbook(name, content)
            _list_checked_members(name, content)
    except OSError as error:
        raise DictionaryFormatError(f"{path.name}: {error.strerror or error}") from error
    # zipfile raises RuntimeError for an encrypted member or an unsupported compression method.
    except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
        raise DictionaryFormatError(f"{path.name}: unreadable zip file ({error})") from error
    return name, content


def _check_size(name: str, label: str, byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise DictionaryFormatError(
            f"{name}: {label} of {byte_count:,} bytes exceeds the limit of {max_byte_count:,}"
        )


def _list_checked_members(name: str, content: bytes) -> list[str]:
    """Return the member names of a zip file within MAX_UNPACKED_BYTES, or [] for other content."""
    if not is_zipfile(BytesIO(content)):
        return []
    with ZipFile(BytesIO(content)) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
        _check_size(name, "unpacked size", byte_count, MAX_UNPACKED_BYTES)
        return archive.namelist()


def _extract_workbook(name: str, content: bytes) -> tuple[str, bytes]:
    with ZipFile(BytesIO(content)) as archive:
        members = [member for member in archive.infolist() if _is_workbook(member.filename)]
        if len(members) != 1:
            raise DictionaryFormatError(
                f"{name}: expected 1 xlsx or xls file in the zip file, found {len(members)}"
            )
        member_name = PurePosixPath(members[0].filename).name
        _check_size(member_name, "size", members[0].file_size, MAX_PACKED_BYTES)
        with archive.open(members[0]) as member_file:
            # Without a size, `read` inflates the whole stream, whatever size the header declares.
            return member_name, member_file.read(members[0].file_size)


def _is_workbook(member_name: str) -> bool:
    path = PurePosixPath(member_name)
    # macOS adds "._" metadata files to a zip file, and Excel leaves "~$" lock files.
    return path.suffix.lower() in WORKBOOK_SUFFIXES and not path.name.startswith(("._", "~$"))
