"""Image retrieval with OpenCV and faiss, free of database and HTTP code.

Importing a module of this package loads both libraries, so the API does so only on first use.
"""

import os

# Each library would otherwise start a thread per core and starve the other requests. They read
# these variables when they are imported.
for variable_name in ("OMP_NUM_THREADS", "OPENBLAS_NUM_THREADS", "OPENCV_FOR_THREADS_NUM"):
    os.environ.setdefault(variable_name, "1")
