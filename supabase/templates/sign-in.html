<!doctype html>
<html lang="uk">
  <body
    style="
      margin: 0;
      padding: 24px;
      background: #fafafa;
      font-family: Montserrat, Arial, sans-serif;
      color: #0f0f0f;
    "
  >
    <div
      style="
        max-width: 440px;
        margin: 0 auto;
        border-radius: 24px;
        overflow: hidden;
        background: #fefefe;
      "
    >
      <p
        style="
          margin: 0;
          padding: 24px;
          background: #000e3d;
          color: #fefefe;
          font-size: 20px;
          font-weight: 700;
        "
      >
        Liniya
      </p>
      <div style="padding: 24px">
        <p style="margin: 0">Ваш код для входу · <span lang="en">Your sign-in code</span></p>
        <p
          style="
            margin: 16px 0 24px;
            color: #000e3d;
            font-size: 32px;
            font-weight: 700;
            letter-spacing: 6px;
          "
        >
          {{ .Token }}
        </p>
        <a
          href="{{ .SiteURL }}/sign-in/confirm?token_hash={{ .TokenHash }}"
          style="
            display: inline-block;
            padding: 14px 24px;
            border-radius: 24px;
            background: #e5102e;
            color: #fefefe;
            font-weight: 700;
            text-decoration: none;
          "
          >Увійти · <span lang="en">Sign in</span></a
        >
        <p style="margin: 24px 0 0; color: #474747; font-size: 13px">
          Код і посилання діють 10 хвилин. Якщо ви не входили, просто видаліть цей лист.
        </p>
        <p lang="en" style="margin: 8px 0 0; color: #474747; font-size: 13px">
          The code and the link work for 10 minutes. If this was not you, delete this e-mail.
        </p>
      </div>
    </div>
  </body>
</html>
