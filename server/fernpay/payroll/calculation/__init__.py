"""Works out what a run owes. Nothing in this package writes to the database."""
