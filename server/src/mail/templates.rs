//! The text of every mail, in the recipient's language.

use exergo_catalog::Language;
use rust_decimal::Decimal;

use super::Mail;
use crate::models::order::{Order, OrderStatus};
use crate::models::session::RESET_CODE_LIFETIME_MINUTES;
use crate::models::user::User;

pub fn render_reset_code(recipient: &User, reset_code: &str) -> Mail {
    let (subject, body) = match recipient.language {
        Language::En => (
            "Your Exergo password reset code",
            format!(
                "Enter this code in Exergo to choose a new password:\n\n{reset_code}\n\n\
                 It works once and expires in {RESET_CODE_LIFETIME_MINUTES} minutes.\n\
                 If you didn't ask for it, you can ignore this message.\n"
            ),
        ),
        Language::Es => (
            "Tu código para restablecer la contraseña de Exergo",
            format!(
                "Escribe este código en Exergo para elegir otra contraseña:\n\n{reset_code}\n\n\
                 Solo sirve una vez y caduca en {RESET_CODE_LIFETIME_MINUTES} minutos.\n\
                 Si no lo has pedido, puedes ignorar este mensaje.\n"
            ),
        ),
    };
    build_mail(recipient, subject.to_owned(), body)
}

pub fn render_new_order(seller: &User, order: &Order) -> Mail {
    let (subject, instruction) = match seller.language {
        Language::En => (
            format!("New order request #{}", order.number),
            "Contact the buyer to arrange payment and shipping:",
        ),
        Language::Es => (
            format!("Nueva solicitud de pedido n.º {}", order.number),
            "Contacta con el comprador para acordar el pago y el envío:",
        ),
    };
    let mut contact_lines = vec![order.contact_name.as_str(), &order.contact_email];
    contact_lines.extend(order.contact_phone.as_deref());
    let body = format!(
        "{subject}\n\n{summary}\n\n{instruction}\n\n{contact}\n\n{message}\n",
        summary = format_order_summary(order, seller.language),
        contact = contact_lines.join("\n"),
        message = order.message,
    );
    Mail {
        reply_to: Some(order.contact_email.clone()),
        ..build_mail(seller, subject, body)
    }
}

pub fn render_status_change(recipient: &User, order: &Order, status: OrderStatus) -> Mail {
    let description = describe_status(status, recipient.language);
    let subject = match recipient.language {
        Language::En => format!("Order #{}: {description}", order.number),
        Language::Es => format!("Pedido n.º {}: {description}", order.number),
    };
    let body = format!(
        "{subject}\n\n{}\n",
        format_order_summary(order, recipient.language)
    );
    build_mail(recipient, subject, body)
}

fn build_mail(recipient: &User, subject: String, body: String) -> Mail {
    Mail {
        to: recipient.email.clone(),
        reply_to: None,
        subject,
        body,
    }
}

fn describe_status(status: OrderStatus, language: Language) -> &'static str {
    match (language, status) {
        (Language::En, OrderStatus::Submitted) => "submitted",
        (Language::En, OrderStatus::Contacted) => "the seller has contacted you",
        (Language::En, OrderStatus::Completed) => "completed",
        (Language::En, OrderStatus::Cancelled) => "cancelled",
        (Language::Es, OrderStatus::Submitted) => "solicitado",
        (Language::Es, OrderStatus::Contacted) => "el vendedor te ha contactado",
        (Language::Es, OrderStatus::Completed) => "completado",
        (Language::Es, OrderStatus::Cancelled) => "cancelado",
    }
}

fn format_order_summary(order: &Order, language: Language) -> String {
    let format_amount = |amount| format_money(amount, &order.currency, language);
    let mut rows = Vec::new();
    for line in order.lines.iter() {
        let line_total = format_amount(line.price * Decimal::from(line.quantity));
        rows.push(format!("{} × {}: {line_total}", line.quantity, line.title));
    }
    rows.push(format!("Total: {}", format_amount(order.total)));
    rows.join("\n")
}

fn format_money(amount: Decimal, currency: &str, language: Language) -> String {
    let text = format!("{amount:.2} {currency}");
    match language {
        Language::En => text,
        Language::Es => text.replace('.', ","),
    }
}
