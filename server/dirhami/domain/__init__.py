"""Pure business rules. This package imports nothing from the rest of the server."""
