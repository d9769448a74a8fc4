"""Exact half-up rounding. The built-in `round` rounds half to even."""

import math
from fractions import Fraction


def round_half_up(value: Fraction) -> int:
    """Round a non-negative `value` to the nearest integer; a tie rounds up."""
    return math.floor(value + Fraction(1, 2))
