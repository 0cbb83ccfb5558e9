appId: com.lanyuan.app
---
- tapOn:
    id: tab-order
- runFlow: sign-in.yaml
- tapOn:
    id: add-to-cart
    enabled: true
    index: 0
- tapOn:
    id: cart-bar
- scrollUntilVisible:
    element:
      id: month-\d+-\d+
- tapOn:
    id: month-\d+-\d+
    index: 0
