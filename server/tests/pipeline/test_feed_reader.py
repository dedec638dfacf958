import gzip
import itertools
import time

import pytest

from quebao.pipeline.errors import FeedError
from quebao.pipeline.feed_reader import MAX_FEED_BYTES, read_feed
from tests.pipeline.stub_content import SOURCE_TEXT, build_entry, build_rss
from tests.pipeline.stub_servers import HttpResponse, start_server

ATOM = """<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>燈會開幕</title>
<link rel="replies" href="https://example.com/comments"/><link href="https://example.com/1"/>
<updated>2026-03-01T04:00:00Z</updated><summary>主燈點亮。</summary></entry></feed>"""
RDF = """<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel/>
<item><title>燈會開幕</title><link>https://example.com/1</link><description>主燈點亮。</description>
<dc:date>2026-03-01T12:00:00+08:00</dc:date></item></rdf:RDF>"""
UNDECLARED_BIG5 = build_rss([build_entry()], encoding="big5").partition(b"?>")[2]


@pytest.fixture
def parse_items(feed_path):
    def parse(content):
        feed_path.write_bytes(content)
        return read_feed(str(feed_path)).items

    return parse


def download_items(response, **options):
    with start_server(lambda _: response) as url:
        return read_feed(url, **options).items


@pytest.mark.parametrize("document", [ATOM, RDF], ids=["atom", "rdf"])
def test_reads_other_formats_like_rss(parse_items, document):
    [item] = parse_items(document.encode())

    assert (item.title, item.summary, item.url) == (
        "燈會開幕",
        "主燈點亮。",
        "https://example.com/1",
    )
    assert item.published_at.isoformat() == "2026-03-01T12:00:00+08:00"


@pytest.mark.parametrize(
    "content",
    [build_rss([build_entry()], encoding="big5"), b"\xef\xbb\xbf" + build_rss([build_entry()])],
    ids=["big5", "bom"],
)
def test_decodes_the_declared_encoding(parse_items, content):
    assert parse_items(content)[0].summary == SOURCE_TEXT


def test_reduces_cdata_to_its_visible_text(parse_items):
    html = '<img src="a.jpg"><p>主\u200b燈&nbsp;點亮。</p><script>x()</script><p>R&amp;D</p>'
    entry = f"<item><description><![CDATA[{html}]]></description></item>"

    assert parse_items(build_rss([entry]))[0].summary == "主燈 點亮。 R&D"


def test_keeps_angle_brackets_in_a_plain_title(parse_items):
    [item] = parse_items(build_rss([build_entry(title="<MLB>開幕戰由AT&T轉播")]))

    assert item.title == "<MLB>開幕戰由AT&T轉播"


def test_prefers_the_full_text_to_the_lead(parse_items):
    document = ATOM.replace("</entry>", "<content>主燈點亮，人潮湧入。</content></entry>")

    assert parse_items(document.encode())[0].summary == "主燈點亮，人潮湧入。"


def test_does_not_resolve_an_external_entity(parse_items, tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("private-content")
    doctype = f'<!DOCTYPE rss [<!ENTITY x SYSTEM "{secret_path.as_uri()}">]>'
    document = (
        f'{doctype}<rss version="2.0"><channel><item><title>A&x;</title></item></channel></rss>'
    )

    assert "private-content" not in parse_items(document.encode())[0].title


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"<!DOCTYPE html><html><body>Login</body></html>", "HTML page", id="html"),
        pytest.param(b'{"items": []}', "not an RSS, Atom or RDF feed", id="json"),
        pytest.param(b'<rss version="2.0"><channel><title>a', "malformed", id="truncated"),
        pytest.param(build_rss(["<item><title>&#xD800;</title></item>"]), "malformed", id="ref"),
        pytest.param(UNDECLARED_BIG5, "encoding", id="undeclared-big5"),
    ],
)
def test_names_why_a_document_is_unusable(parse_items, content, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        parse_items(content)


def test_does_not_open_a_file_that_a_response_names(feed_path):
    with pytest.raises(FeedError, match="not an RSS"):
        download_items(HttpResponse(str(feed_path).encode()))


def test_decodes_with_the_charset_of_the_response():
    response = HttpResponse(UNDECLARED_BIG5, headers={"Content-Type": "text/xml; charset=big5"})

    assert download_items(response)[0].summary == SOURCE_TEXT


def test_resolves_a_relative_link_against_the_redirected_address():
    responses = {
        "/": HttpResponse(status=301, headers={"Location": "/news/rss"}),
        "/news/rss": HttpResponse(build_rss([build_entry(link="7")])),
    }
    with start_server(lambda request: responses[request.path]) as url:
        assert read_feed(url).items[0].url == f"{url}/news/7"


def test_names_the_status_of_an_error_response():
    with pytest.raises(FeedError, match="HTTP 503"):
        download_items(HttpResponse(status=503))


def test_stops_reading_an_endless_response():
    with pytest.raises(FeedError, match="larger than"):
        download_items(HttpResponse(itertools.repeat(b" " * 65536)))


def test_applies_the_size_limit_after_decompression():
    body = gzip.compress(b" " * (MAX_FEED_BYTES + 1))

    with pytest.raises(FeedError, match="larger than"):
        download_items(HttpResponse(body, headers={"Content-Encoding": "gzip"}))


def test_times_out_on_a_response_that_arrives_bytewise():
    def generate_chunks():
        while True:
            time.sleep(0.02)
            yield b" "

    with pytest.raises(FeedError, match=r"within 0\.2 seconds"):
        download_items(HttpResponse(generate_chunks()), timeout_seconds=0.2)
