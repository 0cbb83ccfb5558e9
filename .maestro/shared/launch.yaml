appId: com.lanyuan.app
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn:
    id: consent-agree
- assertVisible:
    id: catalogue-screen
