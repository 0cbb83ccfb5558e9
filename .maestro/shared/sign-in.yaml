appId: com.lanyuan.app
---
- tapOn:
    id: sign-in-account
- inputText: ${MAESTRO_ACCOUNT}
- pressKey: Enter
- inputText: ${MAESTRO_PASSWORD}
- tapOn:
    id: sign-in-submit
- assertNotVisible:
    id: sign-in-screen
