"""Parts that the employer console and the operator console share."""
