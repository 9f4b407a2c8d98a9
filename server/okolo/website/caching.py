from flask import Response, request


def add_etag(response: Response) -> Response:
    """Give a successful GET an ETag, and turn it into a 304 if the client has that ETag."""
    if request.method in {"GET", "HEAD"} and response.status_code == 200:
        response.cache_control.no_cache = True
        response.add_etag()
        response.make_conditional(request)
    return response
