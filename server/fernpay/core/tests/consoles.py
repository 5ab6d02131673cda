import html
import re
import uuid
from urllib.parse import parse_qs, urljoin, urlsplit

MAX_VISITS_PER_LINK_KIND = 8


def submit_action(client, url, **values):
    return client.post(url, {"idempotency_key": uuid.uuid4(), **values})


def crawl_console(client, root_url):
    """Follow the links below `root_url`, filters and downloads included. Return responses by URL.

    Links that differ only in parameter values are sampled, since a calendar has no last month.
    """
    responses = {}
    visited_kinds = []
    pending_urls = [root_url]
    while pending_urls:
        url = pending_urls.pop(0)
        path, parameters = urlsplit(url).path, list(parse_qs(urlsplit(url).query))
        is_sampled = visited_kinds.count((path, parameters)) == MAX_VISITS_PER_LINK_KIND
        if url in responses or not url.startswith(root_url) or len(parameters) > 1 or is_sampled:
            continue
        visited_kinds.append((path, parameters))
        responses[url] = response = client.get(url, follow=True)
        links = re.findall(r'href="([^"#]+)"', response.content.decode(errors="replace"))
        pending_urls += [urljoin(url, html.unescape(link)) for link in links]
    return responses
