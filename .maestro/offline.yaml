appId: com.lanyuan.app
name: Airplane mode shows the banner and disables Submit
tags:
  - android-only
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: shared/launch.yaml
- runFlow: shared/fill-cart.yaml
- setAirplaneMode: enabled
- assertVisible:
    id: offline-banner
- assertVisible:
    id: cart-submit
    enabled: false
