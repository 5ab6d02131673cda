import os

# The property-based tests are short by default. A long run multiplies their example counts.
EXAMPLE_COUNT_FACTOR = int(os.environ.get("EXAMPLE_COUNT_FACTOR", "1"))
