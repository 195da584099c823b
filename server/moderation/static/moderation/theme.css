/* The app's palette, applied through Django admin's own variables. */
:root {
  --card-bg: #1e1e1e;
  --input-border-color: #6b6b6b;
  --warning-fg: #fbbf24;

  --primary: #4facfe;
  --primary-fg: #04121f;
  --body-bg: #121212;
  --body-fg: #fff;
  --body-quiet-color: #a3a3a3;
  --body-medium-color: #d4d4d4;
  --body-loud-color: #fff;
  --header-bg: var(--card-bg);
  --header-color: var(--body-quiet-color);
  --header-link-color: var(--body-fg);
  --link-fg: var(--primary);
  --link-hover-color: #8cc8ff;
  --hairline-color: #333;
  --border-color: #333;
  --darkened-bg: var(--body-bg);
  --error-fg: #ff7b72;
  --message-success-bg: #1b3322;
  --message-warning-bg: #3a3016;
  --message-error-bg: #3b2120;
  --button-fg: var(--primary-fg);
  --button-bg: var(--primary);
  --button-hover-bg: var(--link-hover-color);
  --default-button-bg: var(--primary);
  --default-button-hover-bg: var(--link-hover-color);
  --font-family-primary: Inter, system-ui, sans-serif;

  color-scheme: dark;
}

.theme-toggle {
  display: none;
}

#header {
  border-bottom: 1px solid var(--border-color);
}

#header a.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 20px;
  font-weight: 700;
  text-decoration: none;
}

.brand span {
  color: var(--body-quiet-color);
  font-weight: 400;
}

#user-tools,
#logout-form button {
  font-size: 13px;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}

#content {
  box-sizing: border-box;
  max-width: 980px;
  margin: 0 auto;
}

#content h1 {
  margin: 12px 0 16px;
  color: var(--body-fg);
  font-size: 28px;
  font-weight: 700;
}

#content input:is([type='text'], [type='email'], [type='password'], [type='search']) {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--input-border-color);
  border-radius: 12px;
  background: var(--card-bg);
  font-size: 14px;
}

.login #container {
  overflow: hidden;
  border-radius: 16px;
  background: var(--card-bg);
}

.login .submit-row input[type='submit'] {
  width: 100%;
  min-height: 48px;
  border-radius: 12px;
  font-size: 16px;
  font-weight: 700;
}
