"""The endpoints that an issuing bank calls. docs/card-network.md describes them."""
