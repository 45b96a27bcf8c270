from quadrat.renew_epoch import renew_epoch
from tests.support.writes import build_asset


def list_reported_epochs(project):
    return {
        project.owner.get_json("/projects")["serverEpoch"],
        project.pull_page(project.owner)["serverEpoch"],
        project.post_writes(project.owner, build_asset()).json()["serverEpoch"],
    }


def test_renewal_changes_the_epoch_of_a_running_server(server, project):
    [previous_epoch] = list_reported_epochs(project)

    renew_epoch(server.context.engine)

    [epoch] = list_reported_epochs(project)
    assert epoch != previous_epoch
