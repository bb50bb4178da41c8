"""Export and deletion of an account. It imports the other domains, and none imports it."""
