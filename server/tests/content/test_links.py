import uuid

from tests.support.factories import create_audio_stop, create_event, create_place, create_trail


def update_record(client, path, **changes):
    return client.put(path, json=client.get(path).json | changes)


def delete_place(client, place):
    client.delete(f"/places/{place.id}", query_string={"revision": place.revision})


def test_deleting_a_place_unlinks_it_from_trails(editor_client):
    place, other_place = create_place(), create_place()
    trail = create_trail(place_ids=[place.id, other_place.id])

    delete_place(editor_client, place)

    assert (trail.place_ids, trail.revision) == ([other_place.id], 2)


def test_deleting_a_place_unlinks_it_from_events(editor_client):
    place = create_place()
    event = create_event(place_id=place.id)

    delete_place(editor_client, place)

    assert (event.place_id, event.revision) == (None, 2)


def test_deleting_a_place_unlinks_its_audio_stop(editor_client):
    place = create_place()
    audio_stop = create_audio_stop(place_id=place.id)

    delete_place(editor_client, place)

    assert (audio_stop.place_id, audio_stop.revision) == (None, 2)


def test_deleting_an_audio_stop_unlinks_its_place(editor_client):
    place = create_place()
    audio_stop = create_audio_stop(place_id=place.id)

    editor_client.delete(f"/audio-stops/{audio_stop.id}", query_string={"revision": 1})

    assert (place.audio_stop_id, place.revision) == (None, 2)


def test_new_place_can_link_an_audio_stop(editor_client):
    audio_stop = create_audio_stop()
    values = {"categoryId": "food", "lat": 50.9, "lon": 15.3, "audioStopId": str(audio_stop.id)}

    place = editor_client.post("/places", json=values).json

    assert str(audio_stop.place_id) == place["id"]


def test_place_replaces_its_audio_stop(editor_client):
    place = create_place()
    old_stop, new_stop = create_audio_stop(place_id=place.id), create_audio_stop()

    update_record(editor_client, f"/places/{place.id}", audioStopId=str(new_stop.id))

    assert (old_stop.place_id, new_stop.place_id) == (None, place.id)


def test_place_takes_an_audio_stop_from_another_place(editor_client):
    old_place, new_place = create_place(), create_place()
    audio_stop = create_audio_stop(place_id=old_place.id)

    update_record(editor_client, f"/places/{new_place.id}", audioStopId=str(audio_stop.id))

    assert (old_place.audio_stop_id, new_place.audio_stop_id) == (None, audio_stop.id)


def test_new_audio_stop_replaces_the_stop_of_its_place(editor_client):
    place = create_place()
    old_stop = create_audio_stop(place_id=place.id)

    new_stop = editor_client.post(
        "/audio-stops", json={"lat": 50.9, "lon": 15.3, "placeId": str(place.id)}
    ).json

    assert (old_stop.place_id, str(place.audio_stop_id)) == (None, new_stop["id"])


def test_place_form_opened_before_a_link_cannot_undo_it(editor_client):
    place, audio_stop = create_place(), create_audio_stop()
    opened_form = editor_client.get(f"/places/{place.id}").json
    update_record(editor_client, f"/audio-stops/{audio_stop.id}", placeId=str(place.id))

    assert editor_client.put(f"/places/{place.id}", json=opened_form).status_code == 409


def test_link_to_a_missing_place_is_a_field_error(editor_client):
    event = create_event()

    response = update_record(editor_client, f"/events/{event.id}", placeId=str(uuid.uuid4()))

    assert response.json["fields"] == {"placeId": ["not_found"]}
