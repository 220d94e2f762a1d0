use std::net::IpAddr;

use ipnet::Ipv6Net;
use uuid::Uuid;

use super::input::Email;

/// One subscriber usually controls a whole IPv6 network of this prefix length.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// Allows `max_attempts` for `key` in a window that starts with the first attempt.
pub struct RateLimit {
    pub key: String,
    pub max_attempts: i32,
    pub window_minutes: i32,
}

impl RateLimit {
    pub fn for_login(email: &Email, client_address: IpAddr) -> Self {
        let subscriber_address = match client_address {
            IpAddr::V4(_) => client_address,
            IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)
                .network()
                .into(),
        };
        Self {
            key: format!("login {subscriber_address} {}", email.as_str()),
            max_attempts: 10,
            window_minutes: 15,
        }
    }

    pub fn for_password_change(user_id: Uuid) -> Self {
        Self {
            key: format!("password_change {user_id}"),
            max_attempts: 10,
            window_minutes: 15,
        }
    }

    pub fn for_reset_mail(email: &Email) -> Self {
        Self {
            key: format!("reset_mail {}", email.as_str()),
            max_attempts: 3,
            window_minutes: 60,
        }
    }

    pub fn for_redemption(user_id: Uuid) -> Self {
        Self {
            key: format!("redemption {user_id}"),
            max_attempts: 10,
            window_minutes: 60,
        }
    }
}
