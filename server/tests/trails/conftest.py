import io

import pytest

from tests.trails.builders import create_position


class NetworkApi:
    """Arranges and reads the network through the editor's routes."""

    def __init__(self, client):
        self.client = client

    def draw_segment(self, *points, **fields) -> dict:
        geometry = [create_position(*point) for point in points]
        response = self.client.post("/trail-segments", json={"geometry": geometry, **fields})
        assert response.status_code == 201, response.json
        return response.json

    def post_trail(self, *segments, **fields):
        body = {"name": {"pl": "Grzbietowy"}, "segmentIds": [item["id"] for item in segments]}
        return self.client.post("/trails", json=body | fields)

    def post_gpx(self, action: str, content: bytes, **fields):
        data = {"file": (io.BytesIO(content), "track.gpx"), **fields}
        return self.client.post(f"/gpx/{action}", data=data)

    def get_network(self) -> dict:
        return self.client.get("/trail-network").json

    def get_node(self, node_id: str) -> dict:
        return next(node for node in self.get_network()["nodes"] if node["id"] == node_id)

    def get_trail(self, trail: dict) -> dict:
        return self.client.get(f"/trails/{trail['id']}").json

    def delete_record(self, path: str, record: dict):
        return self.client.delete(f"{path}/{record['id']}?revision={record['revision']}")


@pytest.fixture
def api(editor_client) -> NetworkApi:
    return NetworkApi(editor_client)
