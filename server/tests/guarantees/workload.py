"""The size of the tests marked stress. STRESS=1 selects the long versions."""

import os

IS_STRESS_RUN = os.environ.get("STRESS") == "1"
SEED = int(os.environ.get("SEED", "1"))

SERVER_KILL_COUNT = 6 if IS_STRESS_RUN else 2
CONNECTION_DROP_COUNT = 100 if IS_STRESS_RUN else 5
PARALLEL_INVOICE_COUNT = 1000 if IS_STRESS_RUN else 30
EXAMPLE_COUNT_PER_OPERATION = 100 if IS_STRESS_RUN else 20
