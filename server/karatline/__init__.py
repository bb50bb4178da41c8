"""The Karatline catalogue and trade-ordering API."""
