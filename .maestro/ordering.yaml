appId: com.lanyuan.app
name: A grower submits a purchase request and cancels it
---
- runFlow: shared/launch.yaml
- runFlow: shared/fill-cart.yaml
- tapOn:
    id: cart-submit
- assertVisible:
    id: request-total
- tapOn:
    id: cancel-request
- tapOn:
    id: confirm-accept
- assertNotVisible:
    id: cancel-request
- assertVisible:
    id: order-again
