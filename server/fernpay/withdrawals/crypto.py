"""The networks that carry each stablecoin natively, and their address formats."""

import base58
from eth_utils.address import (
    is_checksum_address,
    is_checksum_formatted_address,
    to_checksum_address,
)

from fernpay.withdrawals.choices import CryptoNetwork

NETWORKS_BY_CURRENCY: dict[str, list[CryptoNetwork]] = {
    "USDC": [network for network in CryptoNetwork if network != CryptoNetwork.TRON],
    "USDT": [
        CryptoNetwork.ETHEREUM,
        CryptoNetwork.TRON,
        CryptoNetwork.SOLANA,
        CryptoNetwork.AVALANCHE,
    ],
}
SOLANA_ADDRESS_BYTES = 32
TRON_ADDRESS_BYTES = 21
TRON_VERSION_BYTE = b"\x41"


def normalize_crypto_address(address: str, network: str) -> str:
    """Return the canonical form of `address`, or raise ValueError if `network` cannot use it."""
    if network == CryptoNetwork.SOLANA:
        return _check_solana_address(address)
    if network == CryptoNetwork.TRON:
        return _check_tron_address(address)
    return _normalize_evm_address(address)


def _check_solana_address(address: str) -> str:
    if len(base58.b58decode(address)) != SOLANA_ADDRESS_BYTES:
        raise ValueError(f"address must decode to {SOLANA_ADDRESS_BYTES} bytes")
    return address


def _check_tron_address(address: str) -> str:
    payload = base58.b58decode_check(address)
    if len(payload) != TRON_ADDRESS_BYTES or not payload.startswith(TRON_VERSION_BYTE):
        raise ValueError(f"address must decode to {TRON_ADDRESS_BYTES} bytes starting with 0x41")
    return address


def _normalize_evm_address(address: str) -> str:
    if address[:2].lower() != "0x":
        raise ValueError("address must start with 0x")
    address = f"0x{address[2:]}"
    if is_checksum_formatted_address(address) and not is_checksum_address(address):
        raise ValueError("address is in mixed case and does not match its EIP-55 checksum")
    return to_checksum_address(address)
