from reachdeck_desktop.screen.quality import QualityRate


def test_holds_half_of_the_rate_through_a_short_stall():
    rate = QualityRate()
    rate.update(1_000_000, now=0)

    assert rate.update(50_000, now=1) > 450_000


def test_follows_a_link_that_stays_slow():
    rate = QualityRate()
    rate.update(1_000_000, now=0)

    assert rate.update(50_000, now=60) == 50_000
