/* The phone outline. */
.phone-container {
  position: relative;
  flex: 1;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border-radius: 42px;
  background: #08090b;
  box-shadow:
    inset 0 0 0 1px #8b8f99,
    inset 0 0 0 4px #3a3d45,
    0 24px 48px -16px #10142866;
}

/* The volume and power buttons. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  border-radius: 2px;
  background: #4a4e57;
}

.phone.landscape::before {
  inset: 100% auto -3px 170px;
  width: 120px;
}

.phone.landscape::after {
  inset: -3px auto 100% 220px;
  width: 90px;
}

.phone.portrait::before {
  inset: 170px 100% auto -3px;
  height: 120px;
}

.phone.portrait::after {
  inset: 220px -3px auto 100%;
  height: 90px;
}

.screen {
  position: relative;
  overflow: hidden;
  border-radius: 26px;

  > div,
  .screen-cover,
  iframe {
    position: absolute;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.screen-cover {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  background: linear-gradient(150deg, #27406b, #14182a);
  color: #fff;

  strong {
    font: 20px Inter-SemiBold;
  }

  p {
    color: #c9d2e3;
    font-size: 15px;
  }

  button {
    margin-top: 16px;
    padding: 12px 20px;
    font-size: 15px;
  }
}
