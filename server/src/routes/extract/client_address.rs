use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The address of the peer or, behind a trusted proxy, the address that the proxy reports.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let peer = parts.extensions.get::<ConnectInfo<SocketAddr>>();
        let peer_address = peer
            .context("the router is served without ConnectInfo")?
            .ip();
        let trusted_proxies = &state.config.trusted_proxies;
        Ok(Self(resolve_address(
            peer_address,
            &parts.headers,
            trusted_proxies,
        )))
    }
}

/// Each proxy appends the address of its peer to X-Forwarded-For. Reading from the right stops
/// at the first untrusted address, since the client can forge everything to the left of it.
fn resolve_address(peer_address: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev()
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

    let mut address = peer_address.to_canonical();
    while trusted_proxies.iter().any(|range| range.contains(&address))
        && let Some(forwarded_address) = forwarded_addresses.next()
    {
        address = forwarded_address.to_canonical();
    }
    address
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer_address: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_address(peer_address.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn header_from_untrusted_peer_is_ignored() {
        assert_eq!(resolve_behind_proxy("192.0.2.1", "192.0.2.2"), "192.0.2.1");
    }

    #[test]
    fn entries_left_of_the_first_untrusted_address_are_ignored() {
        let address = resolve_behind_proxy("10.0.0.1", "192.0.2.9, 192.0.2.2, 10.0.0.2");

        assert_eq!(address, "192.0.2.2");
    }

    #[test]
    fn malformed_entry_resolves_to_the_proxy() {
        let address = resolve_behind_proxy("10.0.0.1", "192.0.2.9, unknown");

        assert_eq!(address, "10.0.0.1");
    }
}
