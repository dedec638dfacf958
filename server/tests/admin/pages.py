"""Reads the console's pages and submits their forms, as a browser does."""

from html.parser import HTMLParser

from quebao.admin.cookies import SESSION_COOKIE
from quebao.admin.models import Moderator
from quebao.admin.services.moderators import start_session


class ConsolePage(HTMLParser):
    def __init__(self, client, response):
        super().__init__()
        self.client = client
        self.response = response
        self.status_code = response.status_code
        self.text = ""
        self.tags = set()
        self.links = []
        self.fields_by_action = {}
        self._fields = {}
        self._textarea_name = None
        self.feed(response.text)
        self.text = " ".join(self.text.split())

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.tags.add(tag)
        if tag == "a":
            self.links.append(attributes["href"])
        elif tag == "form":
            self._fields = self.fields_by_action[attributes.get("action")] = {}
        elif tag == "input" and (attributes.get("type") != "radio" or "checked" in attributes):
            self._fields[attributes["name"]] = attributes.get("value", "")
        elif tag == "textarea":
            self._textarea_name = attributes["name"]
            self._fields[self._textarea_name] = ""

    def handle_endtag(self, tag):
        self._textarea_name = None

    def handle_data(self, data):
        self.text += data
        if self._textarea_name:
            self._fields[self._textarea_name] += data

    def submit_form(self, action, values=None, **options):
        data = self.fields_by_action[action] | (values or {})
        return ConsolePage(self.client, self.client.post(action, data=data, **options))


def open_page(client, url, **parameters):
    return ConsolePage(client, client.get(url, params=parameters or None))


def start_moderator_session(client, resources, email):
    with resources.begin_session() as session:
        moderator = Moderator(email=email, password_hash="unused")
        session.add(moderator)
        client.cookies.set(SESSION_COOKIE, start_session(session, moderator=moderator))
    return client
