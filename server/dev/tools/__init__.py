"""The pages and endpoints under /dev/, which simulate external services."""
