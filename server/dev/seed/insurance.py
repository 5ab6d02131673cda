from dev.seed.scenario import Scenario, SeedEvent


def list_events(scenario: Scenario) -> list[SeedEvent]:
    return []
