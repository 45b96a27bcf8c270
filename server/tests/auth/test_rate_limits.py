from concurrent.futures import ThreadPoolExecutor

from tests.support.users import get_error
from tests.support.values import generate_email


def post_code_request(server, email, **options):
    return server.http.post("/auth/code", json={"email": email}, **options)


def test_code_requests_are_limited_per_email(start_server):
    server = start_server(hourly_sign_in_limit_per_email=1)
    email = generate_email()
    post_code_request(server, email)

    assert get_error(post_code_request(server, email)) == (429, "rate_limited")
    assert post_code_request(server, generate_email()).status_code == 204


def test_concurrent_code_requests_do_not_exceed_the_limit(start_server):
    server = start_server(hourly_sign_in_limit_per_email=3)
    email = generate_email()

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: post_code_request(server, email), range(8))

    assert sorted(response.status_code for response in responses) == [204] * 3 + [429] * 5
    assert len(server.mailer.list_messages(email)) == 3


def test_workers_share_a_limit(server, start_server):
    second_worker = start_server(hourly_sign_in_limit_per_email=1)
    email = generate_email()
    post_code_request(server, email)

    assert post_code_request(second_worker, email).status_code == 429


def test_limit_restarts_after_an_hour(start_server, database):
    server = start_server(hourly_sign_in_limit_per_email=1)
    email = generate_email()
    post_code_request(server, email)

    database.execute("UPDATE rate_limit SET expires_at = expires_at - interval '1 hour'")

    assert [post_code_request(server, email).status_code for _ in range(2)] == [204, 429]


def test_failed_password_attempts_are_limited(start_server):
    server = start_server(hourly_sign_in_limit_per_email=1)
    body = {"email": generate_email(), "password": "incorrect"}

    responses = [server.http.post("/auth/login", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [401, 429]


def test_sign_in_is_limited_per_forwarded_client_address(start_server):
    server = start_server(hourly_sign_in_limit_per_address=1)

    responses = [
        post_code_request(server, generate_email(), headers={"X-Forwarded-For": address})
        for address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")
    ]

    assert [response.status_code for response in responses] == [204, 429, 204]


def test_invites_are_limited_per_inviter(start_server, project, owner, admin):
    # The Owner has sent one invite, to the Admin.
    server = start_server(hourly_invite_limit=1)

    by_owner = project.post_invite(owner.connect_to(server), generate_email())
    by_admin = project.post_invite(admin.connect_to(server), generate_email())

    assert (by_owner.status_code, by_admin.status_code) == (429, 204)


def test_resending_counts_against_the_invite_limit(start_server, project, owner):
    invite_id = project.create_invite(generate_email())
    limited_owner = owner.connect_to(start_server(hourly_invite_limit=1))

    response = limited_owner.post(f"{project.path}/members/{invite_id}/resend")

    assert get_error(response) == (429, "rate_limited")
