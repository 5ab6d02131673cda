"""The pages and endpoints under /dev/, which play the outside world."""
