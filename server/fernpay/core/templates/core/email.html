<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 12px; background: #f4f7f4; color: #0f172a; font-family: Inter, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px">
      <tr>
        <td style="padding: 20px 24px; border-radius: 18px 18px 0 0; background: #033921; color: #6ee7b7; font-size: 20px; font-weight: 600">Fernpay</td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #dce8df; border-top: 0; border-radius: 0 0 18px 18px; background: #ffffff; font-size: 15px; line-height: 22px">
          <h1 style="margin: 0; font-size: 20px; line-height: 28px">{{ subject }}</h1>
          {{ body|linebreaks }}
          {% if action_url %}
            <a href="{{ action_url }}" style="display: inline-block; padding: 14px 24px; border-radius: 14px; background: #033921; color: #ffffff; font-weight: 600; text-decoration: none">{{ action_label }}</a>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #526b5d; font-size: 13px">Questions? Write to {{ support_email }}.</td>
      </tr>
    </table>
  </body>
</html>
